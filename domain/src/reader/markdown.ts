import MarkdownIt from 'markdown-it';
import { itemTypeSchema, type ItemReference } from '../content/vocabulary';

/** `typographer` stays off because it rewrites clinical shorthand: "(R) knee" becomes "® knee". */
export const markdownParser = new MarkdownIt({ html: false, typographer: false });

/** Returns the target of a `plinth:<type>/<id>` link, or null for any other `href`. */
export function parseItemLink(href: string): ItemReference | null {
  const [, type, id] = /^plinth:([a-z]+)\/([a-z0-9-]+)$/.exec(href) ?? [];
  const parsedType = itemTypeSchema.safeParse(type);
  return parsedType.success && id ? { type: parsedType.data, id } : null;
}
