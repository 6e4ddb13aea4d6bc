import { compactShape } from '../../src/imports';

const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [-77.1, 38.9],
      [-77, 38.9],
      [-77, 39],
      [-77.1, 38.9],
    ],
  ],
};
const POINT = { type: 'Point', coordinates: [-77.1, 38.9] };

describe('compactShape', () => {
  it.each([
    { name: 'Polygon BMP', location: POLYGON },
    { name: 'Point BMP', location: POINT },
    { name: 'Project', location: POINT, boundary: POLYGON },
    { name: 'Contact' },
  ])('keeps every value in a copy of $name', (record) => {
    expect({ ...compactShape(record) }).toEqual(record);
  });

  it("does not keep the polygon's arrays", () => {
    expect(compactShape({ location: POLYGON }).location.coordinates).not.toBe(POLYGON.coordinates);
  });
});
