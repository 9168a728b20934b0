import { DefaultNamingStrategy } from 'typeorm';

/** Maps the property organisationId to the column organisation_id. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return (
      customName ??
      propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)
    );
  }
}
