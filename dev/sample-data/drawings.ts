/** The sample town's photos, as 800 × 600 SVG scenes. */

const MUD = '#9A6238';
const SOIL = '#B98555';
const GRASS = '#6F9A4E';
const ASPHALT = '#55595F';
const CONCRETE = '#C9C7BF';

function repeatShape(count: number, renderShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => renderShape(index)).join('');
}

function renderLandscape(groundColor: string): string {
  const trees = repeatShape(
    15,
    (index) =>
      `<circle cx="${index * 58}" cy="${196 - ((index * 37) % 26)}" r="${42 + ((index * 13) % 16)}" fill="${index % 2 ? '#3F6B3C' : '#4F7D45'}"/>`,
  );
  return `<rect width="800" height="220" fill="#C5DCEE"/>
    <ellipse cx="590" cy="62" rx="110" ry="20" fill="#F1F6FA"/>${trees}
    <rect y="210" width="800" height="390" fill="${groundColor}"/>`;
}

function renderSiltFence(showsDefect: boolean): string {
  const topEdge = showsDefect ? 'L270 322 Q400 480 540 344' : '';
  const stakes = repeatShape(6, (index) => {
    const x = 14 + index * 132 + (index > 2 ? 110 : 0);
    return `<rect x="${x}" y="${278 + x * 0.08}" width="12" height="132" fill="#DDBE8A"/>`;
  });
  const sediment = `<path d="M330 380 Q400 410 480 390 Q520 500 680 600 H170 Q330 500 330 380" fill="${MUD}"/>`;
  return `${renderLandscape(SOIL)}<path d="M0 395 L800 460 V600 H0Z" fill="${GRASS}"/>
    <path d="M0 300 ${topEdge} L800 365 V465 L0 400Z" fill="#23262B"/>${stakes}${showsDefect ? sediment : ''}`;
}

function renderEntrance(showsDefect: boolean): string {
  const stones = repeatShape(showsDefect ? 14 : 130, (index) => {
    const depth = ((index * 53) % 97) / 97;
    const x = 400 + (((index * 31) % 89) / 89 - 0.5) * (150 + depth * 290);
    return `<ellipse cx="${Math.round(x)}" cy="${Math.round(226 + depth * 196)}" rx="11" ry="6" fill="${index % 2 ? '#D5D6D8' : '#85888D'}"/>`;
  });
  const tracks = `<path d="M330 400 Q320 550 0 565 M460 400 Q480 540 800 550" fill="none" stroke="${MUD}" stroke-width="40" stroke-dasharray="30 5"/>`;
  return `${renderLandscape(SOIL)}<path d="M320 212 H480 L650 440 H150Z" fill="${showsDefect ? MUD : '#A9ABAF'}"/>${stones}
    <rect y="436" width="800" height="164" fill="${ASPHALT}"/>
    <path d="M0 530 H800" stroke="#E7C84B" stroke-width="7" stroke-dasharray="70 40"/>${showsDefect ? tracks : ''}`;
}

function renderInlet(showsDefect: boolean): string {
  const bars = repeatShape(
    9,
    (index) => `<rect x="${272 + index * 30}" y="392" width="14" height="84" fill="#7B7F86"/>`,
  );
  const sediment = `<path d="M0 384 H330 Q520 400 470 470 Q600 560 300 560 Q120 540 0 480Z" fill="${MUD}"/>
    ${repeatShape(16, (index) => `<ellipse cx="${150 + ((index * 67) % 320)}" cy="${405 + ((index * 41) % 110)}" rx="15" ry="7" fill="#C98F3A"/>`)}`;
  return `${renderLandscape(GRASS)}<rect y="300" width="800" height="84" fill="${CONCRETE}"/>
    <rect y="384" width="800" height="216" fill="${ASPHALT}"/>
    <rect x="255" y="336" width="290" height="148" rx="8" fill="#17191C"/>${bars}
    <path d="M205 392 Q195 525 400 525 T595 392" fill="none" stroke="#2F6B4B" stroke-width="36" stroke-linecap="round"/>${showsDefect ? sediment : ''}`;
}

function renderPond(showsDefect: boolean): string {
  const plants = repeatShape(
    18,
    (index) =>
      `<path d="M${40 + index * 42} ${545 + ((index * 29) % 40)} l-14 -48 m14 48 v-62 m0 62 l15 -46" stroke="${showsDefect ? '#A8915A' : '#35622F'}" stroke-width="5" fill="none"/>`,
  );
  const sediment = `<path d="M95 385 Q260 330 370 400 Q260 465 130 425Z" fill="${SOIL}"/>`;
  return `${renderLandscape(GRASS)}<ellipse cx="400" cy="385" rx="370" ry="125" fill="#5B8541"/>
    <ellipse cx="400" cy="395" rx="310" ry="90" fill="${showsDefect ? '#7E6B45' : '#87AD62'}"/>${showsDefect ? sediment : ''}
    <rect x="540" y="295" width="76" height="104" fill="${CONCRETE}"/><circle cx="578" cy="370" r="13" fill="#17191C"/>
    <path d="M536 296 l20 -30 h44 l20 30Z M566 266 v30 M590 266 v30" fill="none" stroke="#3A3D42" stroke-width="5"/>${plants}`;
}

function renderPlanSheet(): string {
  const contours = repeatShape(
    8,
    (index) =>
      `<path d="M30 ${70 + index * 62} q160 -55 310 0 t300 -10" fill="none" stroke="#B7BDC6"/>`,
  );
  const titleLines = repeatShape(
    12,
    (index) =>
      `<path d="M662 ${70 + index * 42} h${100 - (index % 3) * 22}" stroke="#586779" stroke-width="5"/>`,
  );
  return `<rect width="800" height="600" fill="#FDFDFB"/>${contours}${titleLines}
    <g fill="none" stroke="#1E293B" stroke-width="3"><path d="M20 20 H780 V580 H20Z M645 20 V580"/>
    <path d="M80 90 L570 70 L590 500 L110 530Z" stroke-dasharray="18 6 4 6"/>
    <path d="M160 150 h220 v90 h-90 v70 h-130Z" fill="#E2E8F0"/>
    <ellipse cx="460" cy="410" rx="88" ry="54" fill="#DBEAFE"/><path d="M290 300 L385 380"/></g>`;
}

const RENDERERS = {
  siltFence: renderSiltFence,
  entrance: renderEntrance,
  inlet: renderInlet,
  pond: renderPond,
  planSheet: renderPlanSheet,
};

export type PhotoSubject = keyof typeof RENDERERS;

export function renderPhotoSvg(subject: PhotoSubject, showsDefect: boolean): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">${RENDERERS[subject](showsDefect)}</svg>`;
}
