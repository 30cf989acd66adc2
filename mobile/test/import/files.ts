const FUELIO_VEHICLE_HEADER =
  'Name,DistUnit,FuelUnit,ImportCSVDateFormat,Tank1Type,Tank2Type,FuelUnitTank2';
const FUELIO_LOG_HEADER =
  'Data,Odo (km),Fuel (litres),Full,Price (optional),City (optional),Notes (optional),Missed,TankNumber,FuelType,VolumePrice';

export function buildFuelioFile({
  vehicle = 'Corolla,0,0,yyyy-MM-dd,110,0,0',
  log = [
    '2026-02-03 18:30,8600.0,38.5,1,69.3,Harbour Road,After the ferry,0,1,0,1.8',
    '2026-01-05 08:00,8000.0,40.0,1,70.0,,,0,1,0,1.75',
  ],
  costs = ['Oil change,2026-01-20 10:00,8300,,120.0,0,0'],
} = {}) {
  return [
    '"## Vehicle"',
    FUELIO_VEHICLE_HEADER,
    vehicle,
    '"## Log"',
    FUELIO_LOG_HEADER,
    ...log,
    '"## Costs"',
    'CostTitle,Date,Odo,Notes,Cost,isTemplate,isIncome',
    ...costs,
  ].join('\n');
}

const DRIVVO_SLOT_HEADER = '"Preço / L","Valor total","Volume","Completou o tanque"';
/** The 24 columns in Portuguese, with the invalid quoting that Drivvo writes. */
const DRIVVO_HEADER = [
  `"Odômetro (km)","Data","Combustível",${DRIVVO_SLOT_HEADER}`,
  `"Segundo combustível",${DRIVVO_SLOT_HEADER} 2`,
  `"Terceiro combustível",${DRIVVO_SLOT_HEADER} 3`,
  '"Média","Distância","Posto","Motorista","Motivo","Forma de pagamento","Observação"',
].join();
const DRIVVO_UNUSED_SLOT = ['', '0', '0', '0', 'Não'];

/** Quotes every cell and, like Drivvo, escapes nothing. */
export function buildDrivvoRow({
  odometer = '8000.0',
  date = '2026-01-05 08:00:00',
  fuel = ['Gasolina', '1.75', '70', '40', 'Sim'],
  secondFuel = DRIVVO_UNUSED_SLOT,
  efficiency = '0 km/L',
  station = '',
  note = '',
} = {}) {
  const cells = [odometer, date, ...fuel, ...secondFuel, ...DRIVVO_UNUSED_SLOT, efficiency];
  return [...cells, '', station, '', '', '', note].map((cell) => `"${cell}"`).join();
}

export function buildDrivvoFile(...lines: string[]) {
  return ['##Refuelling', DRIVVO_HEADER, ...lines].join('\n');
}

export function buildFuellyFile(...lines: string[]) {
  const header =
    'car_name, model, mpg,  odometer, miles, gallons, price, fuelup_date, tags, notes, missed_fuelup, partial_fuelup';
  return [header, ...lines].join('\n');
}

export function buildSpritmonitorFile(...lines: string[]) {
  const header = 'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Kraftstoff;Bemerkung';
  return [header, ...lines].join('\n');
}

export function buildLubeLoggerFile(...lines: string[]) {
  return ['Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes', ...lines].join('\n');
}

export function buildTableFile(...lines: string[]) {
  return ['Date,Odometer (km),Litres,Total,Note', ...lines].join('\n');
}
