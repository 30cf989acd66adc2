import { normalizeSearchText } from '../../../domain/text/search-text';
import type { ColumnMapping, SourceField } from '../parser/source-file';

/** Columns that are calculated from others, and whose names contain the words of real fields. */
const DERIVED_HEADER =
  /100|mpg|(km|mi)\s*\/|(\/|per)\s*(km|mi)|trip|econom|efficien|consumption|verbrauch|average/;

/** A column goes to the first field that matches it, so specific names come before general ones. */
const HEADER_PATTERNS: [SourceField, RegExp][] = [
  ['date', /date|datum|^data|fecha|^dato|tarih|tanggal|дата|日期|日付/],
  ['date', /^day|when|timestamp/],
  ['time', /^time\b(?! zone)|zeit\b|heure|^h?ora\b|время/],
  ['evOdometer', /(\bev|electric|battery).*(odo|mileage)/],
  ['odometer', /\bend\b.*(odo|mileage)|(odo|mileage).*\bend\b/],
  ['odometer', /odo|mileage|reading|km.?stand|kilomet|quilomet|chilomet|compteur|przebieg|пробег/],
  ['odometer', /^(km|mi|miles)$|^total (km|mi|miles|distance)\b/],
  ['currency', /currency|wahrung|devise|moneda|moeda|valuta|валюта/],
  ['unitPrice', /unit.?(price|cost)|unitai?r|literpreis|\brate|^pp[gl]$|цена/],
  ['unitPrice', /(\/|\b(per|pro|par|por|al?|au) )\s*(l\b|lit|(us |uk )?gal|kwh|unit)/],
  ['unit', /^(unit|uom|einheit|unite|unidade?)$/],
  ['missedPrevious', /missed/],
  ['partial', /partial|teilbetank/],
  ['full', /full|filled|voll|plein|lleno|pieno|cheio|полн/],
  ['quantity', /quanti|qty|volum|lit(er|r)|gal(lons?)?\b|\bl\b|menge|cantidad|литр|объем/],
  ['chargeQuantity', /kwh|energy$/],
  ['totalCost', /\binc\w*\.? (vat|tax)|gross|brutto|\bttc\b/],
  ['totalCost', /total|gesamt|сумма/],
  ['totalCost', /cost|paid|spent|betrag|kosten|montant|cout|import[eo]|custo|koszt|стоимость/],
  ['totalCost', /amount|price|preis|prix|pre[cz]+i?o/],
  ['quantity', /amount|consumed/],
  ['unitPrice', /price|preis|prix|pre[cz]+i?o|cena/],
  ['fuelType', /fuel|grade|octane|kraftstoff|sorte|carburant|combusti|paliwo|топливо/],
  ['vehicle', /vehic|\bcar\b|\bauto\b|fahrzeug|voiture|coche|veic|pojazd|автомобиль/],
  ['serviceTitle', /^(service|maintenance|repair)(?!.*station)/],
  ['note', /not[aei]|comment|memo|remar|descri|bemerkung|kommentar|observ|примечание/],
  ['note', /station|location|tankstelle/],
];

/** Guesses the column of each field from the words in `header`. */
export function guessColumns(header: readonly string[]): ColumnMapping {
  const availableNames = header
    .map((name) => normalizeSearchText(name).replace(/_/g, ' ').trim())
    .map((name) => (DERIVED_HEADER.test(name) ? '' : name));

  const columns: ColumnMapping = {};
  for (const [field, pattern] of HEADER_PATTERNS) {
    const index = availableNames.findIndex((name) => pattern.test(name));
    if (index === -1 || field in columns) continue;
    columns[field] = index;
    availableNames[index] = '';
  }
  return columns;
}
