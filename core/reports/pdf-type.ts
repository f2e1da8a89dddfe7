import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { getOrInsert } from '../lists/get-or-insert';

export interface Style {
  size: number;
  bold?: boolean;
}

/** Two TrueType files. The app brings Arimo, which has the Latin, Greek and Cyrillic letters. */
export type FontFiles = Record<'regular' | 'bold', Uint8Array | ArrayBuffer>;

/** Measures, wraps and draws text in an embedded font. Only the letters that are used go into the file. */
export class Typesetter {
  private readonly letterWidths = new Map<string, number>();

  private constructor(
    private readonly regular: PDFFont,
    private readonly bold: PDFFont,
  ) {}

  static async embed(pdf: PDFDocument, { regular, bold }: FontFiles): Promise<Typesetter> {
    pdf.registerFontkit(fontkit);
    // Without ligatures a word is as wide as its letters, and can be found by them.
    const options = { subset: true, features: { liga: false, ccmp: false } };
    return new Typesetter(await pdf.embedFont(regular, options), await pdf.embedFont(bold, options));
  }

  width(line: string, style: Style): number {
    const widthOf = (letter: string): number =>
      getOrInsert(this.letterWidths, `${letter} ${!!style.bold}`, () =>
        this.fontOf(style).widthOfTextAtSize(letter, 1),
      );
    return style.size * [...line].reduce((sum, letter) => sum + widthOf(letter), 0);
  }

  /** Breaks text into lines at spaces and dashes, and inside a word only if that is wider than a line. */
  wrap(text: string, width: number, style: Style): string[] {
    const fits = (line: string): boolean => this.width(line.trimEnd(), style) <= width;
    const plain = text.normalize('NFC').replace(/\t/g, ' ');
    return plain.split(/\r\n?|\n/).flatMap((paragraph) => {
      if (fits(paragraph)) return paragraph;
      const lines = [''];
      const words = paragraph.match(/[^ –-]*[–-]+ *|[^ ]+ *| +/g) ?? [];
      for (const piece of words.flatMap((word) => (fits(word) ? word : [...word]))) {
        if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
      return lines.map((line) => line.trimEnd());
    });
  }

  draw(page: PDFPage, line: string, x: number, y: number, style: Style): void {
    page.drawText(line, { x, y, size: style.size, font: this.fontOf(style) });
  }

  private fontOf({ bold }: Style): PDFFont {
    return bold ? this.bold : this.regular;
  }
}
