export function findSignInCode(mailText: string): string | undefined {
  return mailText.match(/^\d{8}$/m)?.[0];
}
