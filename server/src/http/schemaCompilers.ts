import {z} from 'zod';
import {InvalidInputError} from './apiError';
import type {HttpApp} from './httpApp';

/** Compiling every route's schemas at start-up would delay it. */
function compileOnFirstUse(schema: z.ZodType): () => z.ZodType {
  let compiledSchema: z.ZodType | undefined;
  return () => (compiledSchema ??= z.compile(schema));
}

/** Applies the zod schemas of each route to its requests and responses. */
export function registerSchemaCompilers(app: HttpApp): void {
  app.setValidatorCompiler<z.ZodType>(({schema}) => {
    const getSchema = compileOnFirstUse(schema);
    return input => {
      const result = getSchema().safeParse(input);
      return result.success
        ? {value: result.data}
        : {error: new InvalidInputError(result.error.issues)};
    };
  });

  // Parsing drops every property that the response schema does not declare.
  app.setSerializerCompiler<z.ZodType>(({schema}) => {
    const getSchema = compileOnFirstUse(schema);
    return output => JSON.stringify(getSchema().parse(output));
  });
}
