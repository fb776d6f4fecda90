import { i18n } from '../i18n';

/** Joins `items` as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length <= 1) return lastItem;

  const leadingItems = items.slice(0, -1).join(i18n.t('list.separator'));
  return i18n.t(`list.${conjunction}`, { leadingItems, lastItem });
}
