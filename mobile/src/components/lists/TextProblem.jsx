import { MAX_LIST_ITEMS, MAX_LIST_TEXT_LENGTH } from '@solferd/rules/limits.js';

import { useWords } from '../../hooks/useWords';
import { Notice } from '../Notice';

const LIMITS = { items: MAX_LIST_ITEMS, length: MAX_LIST_TEXT_LENGTH };

/** Why what was typed can't become an item, if there is a `code` for it. */
export function TextProblem({ code }) {
  const { t } = useWords();
  if (!code) return null;
  return <Notice tone="bad" message={t([`lists.invalid.${code}`, `invalid.${code}`], LIMITS)} />;
}
