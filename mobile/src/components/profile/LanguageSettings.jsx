import { LANGUAGES } from '@solferd/rules/languages.js';
import { useDispatch } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { languageChosen } from '../../store/settings/slice';
import { Chips } from '../Chip';
import { Section } from '../Section';

export function LanguageSettings() {
  const { t, language } = useWords();
  const dispatch = useDispatch();
  return (
    <Section overline={t('profile.language')}>
      <Chips
        label={t('profile.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
        value={language}
        onChange={(value) => dispatch(languageChosen(value))}
      />
    </Section>
  );
}
