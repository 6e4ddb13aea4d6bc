// pdf2json reads this variable when it loads.
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PdfParser = jest.requireActual('pdf2json');

/** The text of each page, with its fragments in drawing order and separated by single spaces. */
export function readPdfPages(pdf: Uint8Array): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const parser = new PdfParser();
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(
        Pages.map(({ Texts }) => Texts.map(({ R }) => decodeURIComponent(R[0].T).trim()).join(' ')),
      ),
    );
    // The parser reads the whole underlying `ArrayBuffer`, which a small `Buffer` shares with others.
    parser.parseBuffer(Buffer.from(new Uint8Array(pdf).buffer));
  });
}
