const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Isolates `text`, whose writing direction can differ from the document's. */
export function renderUserText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}
