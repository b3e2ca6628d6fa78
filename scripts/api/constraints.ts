import type { OpenAPI3 } from 'openapi-typescript';

const CONSTRAINT_KEYWORDS = ['maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

/** Maps the values of `source`, and omits the entries that map to an empty object. */
function mapNonEmpty<Value>(source: Record<string, Value>, transform: (value: Value) => object) {
  const entries = Object.entries(source).map(([key, value]) => [key, transform(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function pickConstraints(fieldSchema: object): object {
  return Object.fromEntries(
    Object.entries(fieldSchema).filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword))
  );
}

/** Returns the source of a module that exports the limits of each schema's fields. */
export function renderConstraints(document: OpenAPI3): string {
  const constraints = mapNonEmpty(document.components?.schemas ?? {}, schema =>
    mapNonEmpty(('properties' in schema && schema.properties) || {}, pickConstraints)
  );
  return `export const constraints = ${JSON.stringify(constraints, null, 2)} as const;\n`;
}
