/** Joins the non-empty parts for display on one line. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts into one sentence for a screen reader. */
export function joinSentence(parts, t) {
  return (
    parts.filter(Boolean).join(t('common.listSeparator')) +
    t('common.sentenceEnd')
  );
}
