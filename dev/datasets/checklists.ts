import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export const SAMPLE_CHECKLISTS = [
  {
    title: 'Weekly lifeboat inspection',
    pages: [
      [
        'Hull, canopy and fenders free of damage',
        'Hooks and release gear correctly reset',
        'Engine run for at least 3 minutes',
        'Gearbox engages ahead and astern',
        'Steering moves freely',
        'Batteries charged',
        'Drain plug in place',
      ],
    ],
  },
  {
    title: 'Monthly davit and equipment check',
    pages: [
      [
        'Boat turned out from its stowed position',
        'Falls greased, no broken wires',
        'Sheaves turn freely',
        'Limit switches tested',
        'Winch brake holds',
      ],
      [
        'Pyrotechnics in date',
        'Water and rations counted',
        'First-aid kit sealed',
        'Searchlight and torch tested',
      ],
    ],
  },
];

/** Returns a PDF with one tick box for each line of each page. */
export async function renderChecklist(title: string, pages: string[][]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const titleFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const lines of pages) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(title, { x: 56, y: 760, size: 24, font: titleFont });
    page.drawLine({ start: { x: 56, y: 742 }, end: { x: 539, y: 742 }, thickness: 2 });
    lines.forEach((line, index) => {
      const y = 700 - index * 42;
      page.drawSquare({ x: 56, y: y - 3, size: 18, borderWidth: 1, borderColor: rgb(0, 0, 0) });
      page.drawText(line, { x: 90, y, size: 16 });
    });
  }
  return pdf.save();
}
