import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

import type { TextContext } from '../models/entryFields';

/** Returns what describeEntry and its siblings need to write in the user's language. */
export function useTextContext(): TextContext {
  const { t } = useTranslation(['sync', 'common']);
  return { t, formatters: useFormatters(), getUserName: useUserName() };
}
