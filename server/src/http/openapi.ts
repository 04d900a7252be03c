import * as contract from '@mitaine/contract';
import type { INestApplication } from '@nestjs/common';
import { ApiProperty, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

/** The contract also runs on phones, so Swagger's decorators are put on it here. */
function describeDtos(): void {
  for (const [name, exported] of Object.entries(contract)) {
    if (!/^[A-Z]\w+Dto$/.test(name)) continue;
    const Dto = exported as contract.DtoClass;
    for (const [field, rule] of contract.rulesOf(Dto)) {
      const required = rule.check(undefined) !== undefined;
      ApiProperty({ ...rule.schema, required })(Dto.prototype as object, field);
    }
  }
}

export function serveOpenApi(app: INestApplication): void {
  const heading = new DocumentBuilder()
    .setTitle('Mitaine')
    .setDescription(
      'Only requests are described here: the answers are the records typed in `contract/src/`. A refusal is `{code, message, fields?: {FIELD: CODE}}`.',
    )
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => {
    describeDtos();
    return SwaggerModule.createDocument(app, heading);
  });
}
