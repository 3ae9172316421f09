import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import type { z } from 'zod';

export interface ContentError {
  file: string;
  field: string;
  message: string;
}

/** A validated entry with the file that defines it. */
export interface Sourced<Entry> {
  file: string;
  entry: Entry;
}

export function listEntries<Entry>(collection: Sourced<Entry>[]): Entry[] {
  return collection.map(({ entry }) => entry);
}

export function formatContentError({ file, field, message }: ContentError): string {
  return `${path.relative('.', file)}: ${field}: ${message}`;
}

export function assertValidContent(errors: ContentError[]): void {
  if (errors.length > 0) {
    throw new Error(`Invalid content:\n${errors.map(formatContentError).join('\n')}`);
  }
}

/** Reads files below `contentDirectory` and collects validation errors instead of throwing. */
export class SourceReader {
  readonly errors: ContentError[] = [];

  constructor(private readonly contentDirectory: string) {}

  listFiles(directory: string, suffix: string): string[] {
    const root = path.join(this.contentDirectory, directory);
    if (!existsSync(root)) return [];
    return readdirSync(root, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(suffix))
      .sort()
      .map((name) => path.join(root, name));
  }

  parseYaml(file: string, source: string): unknown {
    try {
      return parseYaml(source);
    } catch (error) {
      this.errors.push({ file, field: 'YAML syntax', message: (error as Error).message });
      return undefined;
    }
  }

  validate<Entry>(file: string, label: string, schema: z.ZodType<Entry>, value: unknown) {
    const result = schema.safeParse(value);
    for (const issue of result.error?.issues ?? []) {
      this.errors.push({ file, field: [label, ...issue.path].join('.'), message: issue.message });
    }
    return result.data;
  }

  readFile<Entry>(file: string, schema: z.ZodType<Entry>): Sourced<Entry>[] {
    if (!existsSync(file)) {
      this.errors.push({ file, field: 'file', message: 'File does not exist' });
      return [];
    }
    const values = [this.parseYaml(file, readFileSync(file, 'utf8')) ?? []].flat();
    return values.flatMap((value, index) => {
      const label = (value as { id?: string } | null)?.id ?? `[${index}]`;
      const entry = this.validate(file, label, schema, value);
      return entry ? [{ file, entry }] : [];
    });
  }

  readDirectory<Entry>(directory: string, schema: z.ZodType<Entry>): Sourced<Entry>[] {
    return this.listFiles(directory, '.yaml').flatMap((file) => this.readFile(file, schema));
  }
}
