/** Markup in which all text is already escaped. */
export interface Html {
  readonly source: string;
}

/** `null` and `false` render as nothing. */
export type HtmlContent = Html | string | number | null | false | readonly HtmlContent[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function toSource(content: HtmlContent): string {
  if (content === null || content === false) {
    return '';
  }
  if (typeof content !== 'object') {
    return escapeText(String(content));
  }
  return 'source' in content ? content.source : content.map(toSource).join('');
}

/** The template tag for all PDF markup. It escapes every interpolated value that is not `Html`. */
export function safeHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { source: String.raw({ raw: literals }, ...values.map(toSource)) };
}
