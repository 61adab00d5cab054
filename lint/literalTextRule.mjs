const TEXT_PROP_PATTERN =
  /^(aria-(label|valuetext)|alt|caption|detail|eyebrow|figure|hint|intro|label|message|overline|placeholder|suffix|subtitle|text|title)$|[a-z](Hint|Label|Message|Text|Title)$/;

/** The strings that can become the value of `node`, or a part of it. */
function listLiteralTexts(node) {
  switch (node?.type) {
    case 'JSXText':
    case 'Literal':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'TemplateLiteral':
      return node.quasis.map((quasi) => quasi.value.cooked);
    case 'JSXExpressionContainer':
      return listLiteralTexts(node.expression);
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listLiteralTexts);
    case 'LogicalExpression':
      return listLiteralTexts(node.right);
    case 'BinaryExpression':
      return node.operator === '+' ? [node.left, node.right].flatMap(listLiteralTexts) : [];
    default:
      return [];
  }
}

/** Rejects literal words in JSX children, in props that hold text, and in a toast. */
export const literalTextRule = {
  meta: {
    type: 'problem',
    messages: { literalText: 'Move the literal text "{{text}}" to src/locales.' },
  },
  create(context) {
    function checkNode(node) {
      const text = listLiteralTexts(node).find((literal) => /\p{L}/u.test(literal));
      if (text) context.report({ node, messageId: 'literalText', data: { text: text.trim() } });
    }

    return {
      'JSXElement, JSXFragment': (node) => node.children.forEach(checkNode),
      JSXAttribute(node) {
        if (TEXT_PROP_PATTERN.test(node.name.name)) checkNode(node.value);
      },
      'JSXAttribute Property'(node) {
        if (TEXT_PROP_PATTERN.test(node.key.name)) checkNode(node.value);
      },
      'CallExpression[callee.name="showToast"]': (node) => checkNode(node.arguments[0]),
    };
  },
};
