// Hermes has no Intl.DisplayNames, so the names are bundled from the CLDR data inside Node.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CURRENCY_CODES } from '../src/domain/currency-codes';
import { LANGUAGES } from '../src/i18n/languages';

const outputDirectory = path.join(__dirname, '../src/i18n/currency-names');
mkdirSync(outputDirectory, { recursive: true });

for (const language of LANGUAGES) {
  const displayNames = new Intl.DisplayNames(language.code, { type: 'currency' });
  const names = Object.fromEntries(
    CURRENCY_CODES.map((code) => [
      code,
      displayNames.of(code)?.replace(/^./, (letter) => letter.toLocaleUpperCase(language.code)),
    ]),
  );
  const outputPath = path.join(outputDirectory, `${language.code}.json`);
  writeFileSync(outputPath, `${JSON.stringify(names, null, 2)}\n`);
}
