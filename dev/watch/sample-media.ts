import sharp from 'sharp';

const SAMPLES_PER_SECOND = 8000;
const NOTES_PER_SECOND = 2.5;
/** « Frère Jacques », in semitones from C. */
const TUNE = [0, 2, 4, 0, 0, 2, 4, 0, 4, 5, 7, 7, 4, 5, 7, 7];

function loudnessAt(seconds: number): number {
  const beat = seconds * NOTES_PER_SECOND;
  const hertz = 262 * 2 ** ((TUNE[Math.floor(beat) % TUNE.length] ?? 0) / 12);
  const swell = Math.sin(Math.PI * (beat % 1));
  return swell * Math.sin(2 * Math.PI * hertz * seconds);
}

const chunk = (name: string, ...parts: Buffer[]) => {
  const content = Buffer.concat(parts);
  const size = Buffer.from(Uint32Array.of(content.length).buffer);
  return Buffer.concat([Buffer.from(name), size, content]);
};

/** A hummed tune as a WAV file: PCM, one channel, 16 bits. */
export function hum(seconds: number): Buffer {
  const format = Uint16Array.of(
    ...[1, 1, SAMPLES_PER_SECOND, 0, 2 * SAMPLES_PER_SECOND, 0, 2, 16],
  );
  const samples = Int16Array.from(
    { length: seconds * SAMPLES_PER_SECOND },
    (_, index) => 6000 * loudnessAt(index / SAMPLES_PER_SECOND),
  );
  return chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', Buffer.from(format.buffer)),
    chunk('data', Buffer.from(samples.buffer)),
  );
}

const SNOWMAN = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 320 240">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#60A5FA"/><stop offset="1" stop-color="#E0F2FE"/></linearGradient>
  <rect width="320" height="240" fill="url(#sky)"/>
  <circle cx="272" cy="44" r="20" fill="#FDE68A"/>
  <path d="M22 182l26-84 26 84zM58 182l19-58 19 58zM246 182l24-74 24 74z" fill="#166534"/>
  <path d="M0 182q80-20 160-6t160-4v68H0z" fill="#E8F0FA"/>
  <path d="M138 132l-34-22m8 5l-2-11M182 132l34-22m-8 5l2-11" stroke="#78350F" stroke-width="3" stroke-linecap="round"/>
  <g fill="#FFF" stroke="#CBD5E1"><circle cx="160" cy="184" r="38"/><circle cx="160" cy="134" r="28"/><circle cx="160" cy="94" r="21"/></g>
  <path d="M140 84a20 20 0 0 1 40 0zM141 108q19 9 38 0v8l-4 2 3 24h-9l-2-22q-14 2-26-4z" fill="#DC2626"/>
  <circle cx="160" cy="62" r="5" fill="#FFF"/>
  <path d="M159 95l19 4-19 3z" fill="#F97316"/>
  <g fill="#1E293B"><circle cx="152" cy="91" r="2"/><circle cx="167" cy="91" r="2"/><circle cx="159" cy="134" r="2.5"/><circle cx="159" cy="147" r="2.5"/></g>
</svg>`;

/** A JPEG of a snowman in the park. */
export const snapshot = () => sharp(Buffer.from(SNOWMAN)).jpeg().toBuffer();
