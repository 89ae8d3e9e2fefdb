import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
} from 'mediabunny';

const DECODER_CONFIG = {
  codec: 'vp09.00.10.08',
  codedWidth: 1920,
  codedHeight: 1080,
};

/** Creates a valid container with one frame a second. The frames are zeros, so it needs no encoder and cannot be played. */
export async function createSyntheticVideo({
  durationS,
  frameSizeBytes = 100,
  format = new Mp4OutputFormat(),
}: {
  durationS: number;
  frameSizeBytes?: number;
  format?: OutputFormat;
}): Promise<Buffer> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source);
  await output.start();
  const frame = new Uint8Array(frameSizeBytes);
  for (let timeS = 0; timeS < durationS; timeS++) {
    await source.add(new EncodedPacket(frame, 'key', timeS, 1), {
      decoderConfig: DECODER_CONFIG,
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
