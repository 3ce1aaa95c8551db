declare module 'html-encoding-sniffer' {
  /** Returns the canonical name of the encoding, by the WHATWG sniffing algorithm. */
  export default function sniffHtmlEncoding(
    bytes: Uint8Array,
    options: { transportLayerEncodingLabel?: string; defaultEncoding: string },
  ): string;
}
