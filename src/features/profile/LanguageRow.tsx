import { LANGUAGE_TEXTS, LANGUAGES, type Language } from '@wayfellow/core/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MenuLink } from '@/components/Menu';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useClient } from '@/hooks/appContext';
import { space } from '@/theme';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('profile');
  const { store } = useClient().languageSetting;
  const { language } = useStore(store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('preferences.language');

  function getLabel(option: Language | null): string {
    return option ? LANGUAGE_TEXTS[option].name : t('preferences.systemLanguage');
  }

  function selectOption(option: Language | null): void {
    setIsSheetOpen(false);
    store.setState({ language: option });
  }

  return (
    <>
      <MenuLink
        icon="language"
        label={title}
        detail={getLabel(language)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {[null, ...LANGUAGES].map((option) => (
              <RadioRow
                key={option}
                label={getLabel(option)}
                isSelected={option === language}
                onSelect={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: space.x2 } });
