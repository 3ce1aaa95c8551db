import path from 'node:path';
import { runProgram, splitArguments } from './ffmpegCommands';
import { SAMPLE_DURATION_SEC, type Scene } from './sampleMedia';

export const FRAME_RATE = 24;

const BASE_WIDTH = 1280;
const BASE_HEIGHT = 720;
const FRAME_COUNT = FRAME_RATE * SAMPLE_DURATION_SEC;

export interface FrameSize {
  width: number;
  height: number;
}

export async function renderScene(
  scene: Scene,
  width: number,
  pngPath: string,
): Promise<void> {
  const svgPath = path.join(__dirname, 'artwork', `${scene}.svg`);
  await runProgram('rsvg-convert', [
    `--width=${width}`,
    '-o',
    pngPath,
    svgPath,
  ]);
}

/**
 * Returns the FFmpeg arguments for a slow pan across scene. The crop moves a whole number of
 * pixels per frame, because a fractional step jitters and compresses poorly.
 */
export async function createPanInput(
  scene: Scene,
  { width, height }: FrameSize,
  workDirectory: string,
): Promise<{ inputArguments: string[]; filterArguments: string[] }> {
  const scale = Math.ceil(height / BASE_HEIGHT);
  const pngPath = path.join(workDirectory, `${scene}.png`);
  await renderScene(scene, (BASE_WIDTH + FRAME_COUNT) * scale, pngPath);
  const cropHeight = BASE_HEIGHT * scale;
  const cropWidth = Math.round((cropHeight * width) / height);
  const filters = [
    'scale=out_color_matrix=bt709',
    'format=yuv444p',
    `loop=loop=${FRAME_COUNT - 1}:size=1`,
    `setpts=N/${FRAME_RATE}/TB`,
    `crop=${cropWidth}:${cropHeight}:(iw-ow)/2+(n-${FRAME_COUNT / 2})*${scale}`,
    `scale=${width}:${height}`,
    'setsar=1',
    'format=yuv420p',
  ];
  return {
    inputArguments: ['-framerate', String(FRAME_RATE), '-i', pngPath],
    filterArguments: splitArguments(`-vf ${filters.join(',')}
      -colorspace bt709 -color_primaries bt709 -color_trc bt709`),
  };
}

/** Returns the FFmpeg arguments for a quiet major chord on rootHz, under a rising arpeggio. */
export function createSoundtrackInput(rootHz: number): string[] {
  const chord = [1, 1.25, 1.5]
    .map(
      (ratio, index) =>
        `0.04*sin(2*PI*${rootHz * ratio}*t)*(0.7+0.3*sin(t+${index * 2}))`,
    )
    .join('+');
  const noteTime = 'mod(t,0.75)';
  const noteHz = `${rootHz}*(2+mod(floor(t/0.75),3)/2)`;
  const arpeggio = `0.08*sin(2*PI*${noteHz}*${noteTime})*exp(-6*${noteTime})*min(1,100*${noteTime})`;
  const filters = [
    `aevalsrc='${chord}+${arpeggio}':sample_rate=44100:duration=${SAMPLE_DURATION_SEC}`,
    'aformat=channel_layouts=stereo',
    'afade=in:duration=1',
    `afade=out:start_time=${SAMPLE_DURATION_SEC - 2}:duration=2`,
  ];
  return ['-f', 'lavfi', '-i', filters.join(',')];
}
