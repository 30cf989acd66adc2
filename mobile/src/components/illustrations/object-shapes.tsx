import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '../../theme/illustration-colors';

const { white, green, yellow, orange, blue, purple } = ILLUSTRATION_COLORS;

export function ReceiptShape(): ReactElement {
  return (
    <>
      <Path d="M135 140V24l10 7 10-7 10 7 10-7 10 7 10-7 10 7 10-7v116Z" fill={white} />
      <Path d="M149 54h52M149 70h34M149 86h44" />
      <Rect x={149} y={104} width={52} height={20} rx={6} fill={green} />
      <Path d="M100 84c9 13 20 22 20 36a20 20 0 0 1-40 0c0-14 11-23 20-36Z" fill={orange} />
      <Path d="m258 76-26 38h19l-6 26 28-39h-19Z" fill={blue} />
    </>
  );
}

export function SearchShape(): ReactElement {
  return (
    <>
      <Rect x={116} y={30} width={84} height={110} rx={8} fill={white} />
      <Path d="M131 52h40M131 70h22M131 88h18M131 120h34" />
      <Path d="m214 108 10-10 28 28a7 7 0 0 1-10 10Z" fill={orange} />
      <Circle cx={197} cy={81} r={33} fill={blue} />
      <Circle cx={197} cy={81} r={23} fill={white} />
      <Path d="M184 80a13 13 0 0 1 12-12" />
    </>
  );
}

export function ChartShape(): ReactElement {
  return (
    <>
      <Rect x={98} y={30} width={154} height={110} rx={10} fill={white} />
      <Path d="M116 140v-26a5 5 0 0 1 5-5h20a5 5 0 0 1 5 5v26Z" fill={orange} />
      <Path d="M160 140v-36a5 5 0 0 1 5-5h20a5 5 0 0 1 5 5v36Z" fill={blue} />
      <Path d="M204 140V84a5 5 0 0 1 5-5h20a5 5 0 0 1 5 5v56Z" fill={green} />
      <Path d="m126 84 32-22 26 12 36-24" />
      <Circle cx={126} cy={84} r={5} fill={yellow} />
      <Circle cx={220} cy={50} r={5} fill={yellow} />
    </>
  );
}

export function CalendarShape(): ReactElement {
  return (
    <>
      <Rect x={108} y={36} width={116} height={104} rx={10} fill={white} />
      <Path d="M108 64V46a10 10 0 0 1 10-10h96a10 10 0 0 1 10 10v18Z" fill={purple} />
      <Path d="M136 44v10M196 44v10M126 84h10M161 84h10M196 84h10M126 103h10M126 122h10M161 122h10" />
      <Rect x={155} y={94} width={22} height={18} rx={5} fill={green} />
      <Circle cx={230} cy={132} r={8} fill={orange} />
      <Path d="M200 129c8-8 9-15 9-26a21 21 0 0 1 42 0c0 11 1 18 9 26Z" fill={yellow} />
    </>
  );
}

export function DocumentShape(): ReactElement {
  return (
    <>
      <Path d="M130 120V28a8 8 0 0 1 8-8h56l26 26v74Z" fill={white} />
      <Path d="M194 20v18a8 8 0 0 0 8 8h18Z" fill={green} />
      <Path d="M146 46h28M146 62h58M172 78h32" />
      <Path
        d="M106 82a8 8 0 0 1 8-8h36l14 16h72a8 8 0 0 1 8 8v34a8 8 0 0 1-8 8H114a8 8 0 0 1-8-8Z"
        fill={orange}
      />
      <Rect x={153} y={108} width={44} height={14} rx={7} fill={white} />
    </>
  );
}

export function CloudShape(): ReactElement {
  return (
    <>
      <Path d="M140 98a22 22 0 0 1-2-44 34 34 0 0 1 66-6 25 25 0 0 1 6 50Z" fill={white} />
      <Path d="M161 82V56m-9 9 9-9 9 9M187 56v26m-9-9 9 9 9-9" />
      <Rect x={62} y={66} width={44} height={74} rx={9} fill={green} />
      <Rect x={70} y={76} width={28} height={44} rx={3} fill={white} />
      <Rect x={244} y={66} width={44} height={74} rx={9} fill={blue} />
      <Rect x={252} y={76} width={28} height={44} rx={3} fill={white} />
      <Path d="M79 130h10M261 130h10" />
    </>
  );
}

export function CheckShape(): ReactElement {
  return (
    <>
      <Circle cx={175} cy={92} r={48} fill={green} />
      <Path d="m148 94 10-10 11 11 24-25 10 10-34 35Z" fill={white} />
      <Path d="m98 52 4 11 11 4-11 4-4 11-4-11-11-4 11-4Z" fill={yellow} />
      <Path d="m254 78 4 11 11 4-11 4-4 11-4-11-11-4 11-4Z" fill={blue} />
    </>
  );
}

export function TrafficConeShape(): ReactElement {
  return (
    <>
      <Path d="M149 32a8 8 0 0 1 16 0l28 96h-72Z" fill={orange} />
      <Path d="M140 63h34l8 28h-50Z" fill={white} />
      <Rect x={107} y={128} width={100} height={12} rx={4} fill={orange} />
      <Path d="M231 82a6 6 0 0 1 10 0l28 49a6 6 0 0 1-5 9h-56a6 6 0 0 1-5-9Z" fill={yellow} />
      <Path d="M236 101v17M236 128v1" strokeWidth={4} />
    </>
  );
}
