import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';
import ts from 'typescript';

/** Returns the source of a module that exports the types of the document's paths and schemas. */
export async function renderTypes(document: OpenAPI3): Promise<string> {
  const nodes = await openapiTS(document, {
    // A request may omit a field that has a default.
    defaultNonNullable: false,
    transform: schema =>
      schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  });
  return astToString(nodes);
}
