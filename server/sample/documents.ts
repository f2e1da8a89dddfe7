import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { plusDays } from '@forestry/core/calendar/dates';
import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

const PAPERS = [
  {
    fields: { title: 'Holzschlagbewilligung Rämisgummen', type: 'permit' },
    project: 0,
    daysAgo: 40,
    expiresInDays: 20,
    lines: [
      'Bewilligt wird die Nutzung von 420 m³ Fichte und Tanne gemäss Anzeichnung.',
      'Die markierten Habitatbäume bleiben stehen.',
      'In der Grundwasserschutzzone darf nicht betankt werden.',
    ],
  },
  {
    fields: { title: 'Lieferschein 4711', type: 'deliveryNote' },
    project: 0,
    daysAgo: 3,
    lines: ['Abfuhr ab Polter Waldstrasse: 28.40 m³ Fichte, Sägeholz, Qualität B.', 'Empfänger: Sägerei, Langnau.'],
  },
  {
    fields: { title: 'Notfallorganisation Bäregg', type: 'safetySheet' },
    project: 1,
    daysAgo: 21,
    lines: [
      'Sanität 144, Rega 1414.',
      'Die Apotheke ist im Mannschaftswagen.',
      'Niemand arbeitet allein mit der Motorsäge.',
    ],
  },
  {
    fields: { title: 'Werkvertrag Waldstrasse Chrümpel', type: 'contract', managersOnly: true },
    project: 2,
    daysAgo: 14,
    lines: ['Instandstellung von 850 m Waldstrasse mit sechs Querabschlägen.', 'Kostendach: CHF 9000.'],
  },
];

export function sampleDocuments({ today, projects, fileKeys }: Sample): OutboxItem[] {
  return PAPERS.map(({ fields, project, daysAgo, expiresInDays }, index) =>
    createItem('document', {
      ...fields,
      projectId: projects[project]!.recordId,
      fileKey: fileKeys[index],
      mime: 'application/pdf',
      date: plusDays(today, -daysAgo),
      expiresOn: expiresInDays ? plusDays(today, expiresInDays) : undefined,
    }),
  );
}

export function sampleFiles(): Promise<Uint8Array[]> {
  return Promise.all(
    PAPERS.map(async ({ fields, lines }) => {
      const pdf = await PDFDocument.create();
      const page = pdf.addPage();
      page.drawText(fields.title, { x: 60, y: 760, size: 22, font: await pdf.embedFont(StandardFonts.HelveticaBold) });
      page.drawText([...lines, '', 'Muster, ohne Gültigkeit.'].join('\n'), { x: 60, y: 710, size: 13, lineHeight: 24 });
      return pdf.save();
    }),
  );
}
