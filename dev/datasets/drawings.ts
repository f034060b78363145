import sharp from 'sharp';

const HULL =
  '<rect width="400" height="300" fill="#DD6529"/><rect y="208" width="400" height="92" fill="#BA4E1A"/>';
const ENGINE_SPACE =
  '<rect width="400" height="300" fill="#2F3A38"/><rect y="250" width="400" height="50" fill="#202826"/>';

/** Close-ups of defects, on a canvas of 400 by 300. */
const DRAWINGS = {
  hook: `${HULL}<rect x="188" width="24" height="60" fill="#3B4148"/>
    <path d="M175 180v-70a42 42 0 1 1 72 30" fill="none" stroke="#A9B0B8" stroke-width="32" stroke-linecap="round"/>
    <rect x="126" y="174" width="120" height="100" rx="10" fill="#717880"/><circle cx="186" cy="218" r="30" fill="#7C3F1D"/>
    <path d="M182 236l-4 52" stroke="#7C3F1D" stroke-width="16"/><circle cx="186" cy="218" r="13" fill="#C6CBD1"/>`,
  sheave: `<rect width="400" height="300" fill="#A1C4DE"/><rect y="222" width="400" height="78" fill="#356D92"/>
    <path d="M0 26h236l-76 122H0z" fill="#EDEFEE"/><circle cx="206" cy="126" r="76" fill="#DADDDE" stroke="#545A61" stroke-width="16"/>
    <circle cx="206" cy="126" r="20" fill="#8A5226"/><path d="M0 42h206a84 84 0 0 1 84 84v174" fill="none" stroke="#2B2E32" stroke-width="12"/>
    <path d="M292 194l26-16M292 212l30 4M288 232l-26 10" stroke="#2B2E32" stroke-width="3"/>`,
  battery: `${ENGINE_SPACE}<rect x="50" y="120" width="300" height="160" rx="10" fill="#17191B"/><rect x="110" y="176" width="180" height="62" fill="#E5C52E"/>
    <path d="M0 40q110-10 116 60" fill="none" stroke="#C3322B" stroke-width="16"/><rect x="94" y="84" width="46" height="46" rx="6" fill="#D33A31"/>
    <path d="M400 30q-110 0-114 66" fill="none" stroke="#0E0F10" stroke-width="16"/><circle cx="286" cy="106" r="32" fill="#8FD0BA"/><circle cx="274" cy="96" r="14" fill="#DDF2EA"/>`,
  hatch: `${HULL}<rect y="208" width="400" height="92" fill="#DD6529"/><rect y="270" width="400" height="20" fill="#E8EAEC"/>
    <rect x="78" y="50" width="244" height="200" rx="36" fill="#C9561E" stroke="#1F2124" stroke-width="20"/><rect x="114" y="134" width="60" height="20" rx="10" fill="#DADDDE"/>
    <path d="M304 150l30 10-28 14 30 12" fill="none" stroke="#DD6529" stroke-width="7"/>`,
  crack: `${HULL}<rect y="56" width="400" height="44" fill="#1F2124"/><path d="M0 20q50 50 100 0q50 50 100 0q50 50 100 0q50 50 100 0" fill="none" stroke="#F3EFE6" stroke-width="6"/>
    <path d="M190 100l14 30-18 22 26 26-8 30 20 22M212 178l34 8 14 18" fill="none" stroke="#57250C" stroke-width="4" stroke-linejoin="round"/>`,
  filter: `${ENGINE_SPACE}<path d="M0 70h150M250 70h70V0" fill="none" stroke="#B9783C" stroke-width="12"/><rect x="136" y="44" width="128" height="52" rx="8" fill="#8A929A"/>
    <rect x="148" y="96" width="104" height="124" rx="18" fill="#EDEFEE"/><rect x="148" y="134" width="104" height="38" fill="#2F6DB3"/>
    <path d="M236 98v126" stroke="#C99A2E" stroke-width="8" stroke-linecap="round"/><circle cx="236" cy="242" r="6" fill="#C99A2E"/><ellipse cx="232" cy="274" rx="62" ry="11" fill="#8F6D1F"/>`,
  tape: `${HULL}<rect x="20" y="110" width="110" height="40" fill="#E3E7EB"/><path d="M170 110h96l-30 40h-66z" fill="#E3E7EB"/><path d="M266 110h34v40h-64z" fill="#EE8A55"/>
    <path d="M266 110l-30 40-22-62z" fill="#AEB5BD"/><rect x="340" y="110" width="60" height="40" fill="#E3E7EB"/><rect y="196" width="400" height="24" fill="#1F2124"/>`,
  buckle: `<rect width="400" height="300" fill="#C9D3CE"/><rect y="190" width="400" height="110" fill="#A9B6B0"/><path d="M0 110l400 70" stroke="#245C9C" stroke-width="56"/>
    <g transform="rotate(10 200 145)"><rect x="136" y="102" width="128" height="86" rx="12" fill="#23262A"/><rect x="158" y="122" width="52" height="46" rx="6" fill="#D33A31"/>
    <rect x="264" y="116" width="34" height="58" rx="4" fill="#A9B0B8"/><circle cx="270" cy="134" r="11" fill="#8A4A20"/><circle cx="278" cy="156" r="8" fill="#8A4A20"/></g>`,
};

export type DrawingName = keyof typeof DRAWINGS;

const PHOTO_SIZE = { width: 1600, height: 1200 };
const CROP_MARGIN_PX = 40;

/**
 * Writes the drawing to each of `paths` as the app stores a photo. Each file is cropped at its own
 * offset, because a PDF embeds identical images only once and would be unrealistically small.
 */
export async function writeDrawing(name: DrawingName, paths: string[]): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" preserveAspectRatio="none"
    width="${PHOTO_SIZE.width + CROP_MARGIN_PX}" height="${PHOTO_SIZE.height + CROP_MARGIN_PX}">${DRAWINGS[name]}</svg>`;
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  await Promise.all(
    paths.map((path, index) => {
      const left = index % CROP_MARGIN_PX;
      const top = Math.floor(index / CROP_MARGIN_PX) % CROP_MARGIN_PX;
      return sharp(data, { raw: info })
        .extract({ left, top, ...PHOTO_SIZE })
        .jpeg({ quality: 70, optimiseCoding: false })
        .toFile(path);
    }),
  );
}
