import {formatElement, formatItem} from '../../../dev/fixtures/idml';
import {findLayer, getLayerPosition, importIdml} from '../../support/indesign';
import {renderPage} from '../../support/rendering';

function formatRectangle(attributes, ...children) {
  return formatItem(
    'Rectangle',
    {FillColor: 'Color/Red', ...attributes},
    ...children,
  );
}

async function importRectangle(attributes, {children = [], ...options} = {}) {
  const imported = await importIdml({
    ...options,
    items: [formatRectangle(attributes, ...children)],
  });
  return {...imported, layer: imported.layers[0]};
}

function formatEffect(name, attributes) {
  return formatElement(
    'TransparencySetting',
    {},
    formatElement(name, attributes),
  );
}

describe('shapes and colors', () => {
  const SPOT_COLOR = formatElement('Color', {
    Self: 'Color/Mint',
    Name: 'Mint',
    Model: 'Spot',
    Space: 'CMYK',
    ColorValue: '100 0 60 5',
  });

  it('applies the transforms of nested groups', async () => {
    const imported = await importIdml({
      items: [
        formatElement(
          'Group',
          {ItemTransform: '2 0 0 2 5 5'},
          formatRectangle({Name: 'Inner'}),
        ),
      ],
    });

    expect(getLayerPosition(imported, findLayer(imported, 'Inner'))).toEqual([
      45, 65,
    ]);
  });

  it('keeps a rounded rectangle editable', async () => {
    const {layer} = await importRectangle({
      CornerOption: 'RoundedCorner',
      CornerRadius: 8,
    });

    expect(layer.params).toMatchObject({
      kind: 'rectangle',
      width: 100,
      height: 50,
      cornerRadius: 8,
    });
  });

  it('takes a stroke from the object style', async () => {
    const style = formatElement('ObjectStyle', {
      Self: 'Keyline',
      StrokeColor: 'Color/Black',
      StrokeWeight: 2,
      StrokeAlignment: 'InsideAlignment',
      StrokeType: 'StrokeStyle/$ID/Canned Dashed 3x2',
    });
    const {layer} = await importRectangle(
      {AppliedObjectStyle: 'Keyline'},
      {resources: [formatElement('RootObjectStyleGroup', {}, style)]},
    );

    expect(layer.params.stroke).toMatchObject({
      width: 2,
      alignment: 'inside',
      dashes: [6, 4],
    });
  });

  it('refers to a spot color with its exact values and tint', async () => {
    const tint = formatElement('Tint', {
      Self: 'Tint/Mint',
      BaseColor: 'Color/Mint',
      TintValue: 40,
    });
    const {document, layer} = await importRectangle(
      {FillColor: 'Tint/Mint', FillTint: -1},
      {swatches: [SPOT_COLOR, tint]},
    );

    const {color} = layer.params.fill;
    expect(color.tint).toBe(0.4);
    expect(document.swatches.get(color.swatchId)).toMatchObject({
      name: 'Mint',
      isSpot: true,
      color: {space: 'cmyk', components: [1, 0, 0.6, 0.05]},
    });
  });

  it('measures the angle of a gradient counterclockwise', async () => {
    const stops = [
      ['Color/Red', 0],
      ['Color/Black', 100],
    ].map(([StopColor, Location]) =>
      formatElement('GradientStop', {StopColor, Location}),
    );
    const {layer} = await importRectangle(
      {
        FillColor: 'Gradient/Fade',
        GradientFillStart: '0 50',
        GradientFillLength: 50,
        GradientFillAngle: 90,
      },
      {
        swatches: [
          formatElement(
            'Gradient',
            {Self: 'Gradient/Fade', Type: 'Linear'},
            stops,
          ),
        ],
      },
    );

    expect(layer.params.fill).toMatchObject({
      type: 'linear',
      start: {x: 0, y: 50},
      end: {x: expect.closeTo(0), y: 0},
    });
  });

  it('keeps opacity and the blend mode', async () => {
    const {layer} = await importRectangle(
      {},
      {
        children: [
          formatEffect('BlendingSetting', {
            Opacity: 60,
            BlendMode: 'SoftLight',
          }),
        ],
      },
    );

    expect(layer).toMatchObject({opacity: 0.6, blendMode: 'softLight'});
  });

  it('completes a drop shadow with the defaults of InDesign', async () => {
    const {layer} = await importRectangle(
      {},
      {
        children: [
          formatEffect('DropShadowSetting', {Mode: 'Drop', XOffset: -3}),
        ],
      },
    );

    expect(layer.effects).toMatchObject([
      {
        type: 'dropShadow',
        offsetX: -3,
        offsetY: 7,
        opacity: 0.75,
        blendMode: 'multiply',
      },
    ]);
  });

  it('reports an effect that it cannot show', async () => {
    const {document, layer} = await importRectangle(
      {},
      {children: [formatEffect('SatinSetting', {Applied: true})]},
    );

    expect(document.importReport).toEqual([
      {message: 'The satin effect was left out.', layerId: layer.id},
    ]);
  });

  it('crops an item to the frame that it is pasted into', async () => {
    const imported = await importRectangle(
      {FillColor: 'Swatch/None'},
      {children: [formatRectangle({box: [50, 0, 100, 50]})]},
    );

    const {getPixel} = await renderPage(imported.document, imported);
    expect([50, 100, 150].map((x) => getPixel(x, 50)[3])).toEqual([0, 255, 0]);
  });
});
