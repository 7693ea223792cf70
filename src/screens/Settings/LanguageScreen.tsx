import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { LANGUAGES } from '../../domain/settings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { translate } = useLocalizer();
  const selectedLanguage = useSettingsStore((settings) => settings.language);
  return (
    <Screen title={translate('settings.language')}>
      <ScrollContent>
        <RowGroup>
          {LANGUAGE_OPTIONS.map((language) => (
            <ChoiceRow
              key={language}
              title={translate(`settings.languageName.${language}`)}
              isSelected={language === selectedLanguage}
              onSelect={() => updateSettings({ language })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
