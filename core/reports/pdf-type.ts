import {
  beginText,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  setTextRenderingMode,
  showText,
  StandardFonts,
  TextRenderingMode,
  type PDFDocument,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from '@cantoo/pdf-lib';

export interface Style {
  size: number;
  bold?: boolean;
}

/** The parts of a canvas that lettering needs. */
export interface Canvas {
  width: number;
  height: number;
  getContext(kind: '2d'): {
    font: string;
    measureText(text: string): { width: number };
    fillText(text: string, x: number, y: number): void;
  } | null;
  toDataURL(type: 'image/png'): string;
}

const PIXELS_PER_POINT = 5;
/** The room that a painted line has above and below its baseline, as a share of the type size. */
const ASCENT = 1.1;
const DESCENT = 0.4;

const canvasFont = ({ size, bold }: Style): string =>
  `${bold ? 'bold ' : ''}${size * PIXELS_PER_POINT}px Helvetica, Arial, "Liberation Sans", sans-serif`;

/**
 * Sets text in Helvetica, which has only Western European letters. A line with others, such as the ć of Šimić,
 * is painted with the device's own fonts, and carries its text for search and copying.
 */
export class Typesetter {
  private readonly regular: PDFFont;
  private readonly bold: PDFFont;
  private readonly known: ReadonlySet<number>;
  private readonly painted = new Map<string, PDFImage>();

  constructor(
    private readonly pdf: PDFDocument,
    private readonly canvas: Canvas,
  ) {
    this.regular = pdf.embedStandardFont(StandardFonts.Helvetica);
    this.bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
    this.known = new Set(this.regular.getCharacterSet());
  }

  width(line: string, style: Style): number {
    if (this.isKnown(line)) {
      // Letter by letter, since a whole line is measured with kerning and drawn without.
      const font = this.fontOf(style);
      return [...line].reduce((sum, letter) => sum + font.widthOfTextAtSize(letter, style.size), 0);
    }
    const context = this.canvas.getContext('2d')!;
    context.font = canvasFont(style);
    return context.measureText(line).width / PIXELS_PER_POINT;
  }

  /** Breaks text into lines at spaces and dashes, and inside a word only if that is wider than a line. */
  wrap(text: string, width: number, style: Style): string[] {
    const fits = (line: string): boolean => this.width(line.trimEnd(), style) <= width;
    const plain = text
      .normalize('NFC')
      .replace(/\u2212/g, '–')
      .replace(/\u202f/g, '\u00a0')
      .replace(/\t/g, ' ');
    return plain.split(/\r\n?|\n/).flatMap((paragraph) => {
      if (fits(paragraph)) return paragraph;
      const lines = [''];
      for (const piece of paragraph
        .match(/[^ –-]*[–-]+ *|[^ ]+ *| +/g)!
        .flatMap((word) => (fits(word) ? word : [...word]))) {
        if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
      return lines.map((line) => line.trimEnd());
    });
  }

  async draw(page: PDFPage, line: string, x: number, y: number, style: Style): Promise<void> {
    const font = this.fontOf(style);
    if (this.isKnown(line)) return page.drawText(line, { x, y, size: style.size, font });
    const image = await this.paint(line, style);
    page.drawImage(image, { x, y: y - DESCENT * style.size, ...image.scale(1 / PIXELS_PER_POINT) });
    const actual = this.pdf.context.obj({ ActualText: PDFHexString.fromText(line) }).toString();
    // Readers that ignore `ActualText` find the letters without their accents.
    const bare = [...line].map(
      (letter) => [letter, letter.normalize('NFD')[0]!].find((one) => this.isKnown(one)) ?? '?',
    );
    page.pushOperators(
      pushGraphicsState(),
      beginText(),
      setFontAndSize(page.node.newFontDictionary(font.name, font.ref), style.size),
      setTextRenderingMode(TextRenderingMode.Invisible),
      moveText(x, y),
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), actual]),
      showText(font.encodeText(bare.join(''))),
      endMarkedContent(),
      endText(),
      popGraphicsState(),
    );
  }

  private async paint(line: string, style: Style): Promise<PDFImage> {
    const key = `${canvasFont(style)} ${line}`;
    if (!this.painted.has(key)) {
      this.canvas.width = Math.ceil((this.width(line, style) + 1) * PIXELS_PER_POINT);
      this.canvas.height = Math.ceil((ASCENT + DESCENT) * style.size * PIXELS_PER_POINT);
      const context = this.canvas.getContext('2d')!;
      context.font = canvasFont(style);
      context.fillText(line, 0, ASCENT * style.size * PIXELS_PER_POINT);
      this.painted.set(key, await this.pdf.embedPng(this.canvas.toDataURL('image/png')));
    }
    return this.painted.get(key)!;
  }

  private isKnown(text: string): boolean {
    return [...text].every((letter) => this.known.has(letter.codePointAt(0)!));
  }

  private fontOf({ bold }: Style): PDFFont {
    return bold ? this.bold : this.regular;
  }
}
