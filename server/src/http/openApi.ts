import { OpenAPIGenerator } from '@orpc/openapi';
import { ZodToJsonSchemaConverter } from '@orpc/zod/zod4';
import { contract } from '@tuition/core/contract';

export function generateOpenApiDocument(publicUrl: string): Promise<object> {
  return new OpenAPIGenerator({ schemaConverters: [new ZodToJsonSchemaConverter()] }).generate(contract, {
    info: {
      title: 'Tuition API',
      version: '1',
      description: 'Every request other than GET needs an Idempotency-Key header of 16 to 80 characters.',
    },
    servers: [{ url: `${publicUrl}/api` }],
    security: [{ session: [] }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
  });
}
