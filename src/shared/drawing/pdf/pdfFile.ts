import {
  PDFDocument,
  PDFName,
  PrintScaling,
  type PDFDict,
  type PDFRawStream,
} from '@cantoo/pdf-lib';
import {cacheByObject} from '../cache';
import {MM_PER_PT, type Drawing} from '../drawing';
import type {Glyph} from '../glyph';
import {picturePixels} from '../image/picturePixels';
import type {Picture} from '../picture';
import {
  GLYPH_GRID,
  glyphOperators,
  pageOperators,
  type SharedShapes,
} from './operators';

/** A form is clipped to its box, so this one is larger than any glyph. */
const GLYPH_BOX = [-2, -2, 4, 2].map(ems => ems * GLYPH_GRID);

interface PdfFile {
  addPage(drawing: Drawing): void;
  save(): Promise<Uint8Array>;
}

/** Stores a glyph or picture in the dictionary the first time that it is named. */
function shareShapesIn(dictionary: PDFDict): SharedShapes {
  const {context} = dictionary;
  let count = 0;

  function store(stream: PDFRawStream): string {
    const name = `S${count++}`;
    dictionary.set(PDFName.of(name), context.register(stream));
    return name;
  }

  function storeGlyph(glyph: Glyph): string {
    return store(
      context.stream(glyphOperators(glyph), {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: GLYPH_BOX,
        Resources: {},
      }),
    );
  }

  function storePicture(picture: Picture): string {
    const {widthPx, heightPx, rgb} = picturePixels(picture);
    return store(
      context.stream(rgb, {
        Type: 'XObject',
        Subtype: 'Image',
        Width: widthPx,
        Height: heightPx,
        ColorSpace: 'DeviceRGB',
        BitsPerComponent: 8,
      }),
    );
  }

  return {
    glyphName: cacheByObject(storeGlyph),
    pictureName: cacheByObject(storePicture),
  };
}

/**
 * pdf-lib is only the container. Its own text drawing misplaces Hindi marks,
 * and its compression makes a long job ten times slower on a phone.
 */
export async function createPdfFile(title: string): Promise<PdfFile> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Parchi');
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const {context} = pdf;
  const dictionary = context.obj({});
  const resources = context.register(context.obj({XObject: dictionary}));
  const shapes = shareShapesIn(dictionary);

  return {
    addPage(drawing) {
      const {widthMm, heightMm} = drawing;
      const {node} = pdf.addPage([widthMm / MM_PER_PT, heightMm / MM_PER_PT]);
      const content = new TextEncoder().encode(pageOperators(drawing, shapes));
      node.set(PDFName.Resources, resources);
      node.set(PDFName.Contents, context.register(context.stream(content)));
    },
    save: () => pdf.save({useObjectStreams: false}),
  };
}
