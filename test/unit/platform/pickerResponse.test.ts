/** The mapping from image picker responses to photo results. */
import { parsePickerResponse } from '../../../src/shared/platform/native/pickerResponse';

it.each([
  ['image/jpg', 'image/jpeg', 'photo.jpg'],
  ['image/heic', 'image/jpeg', 'photo.jpg'],
  ['image/png', 'image/png', 'photo.png'],
])('uploads an asset of type %s as %s', (assetType, type, name) => {
  const uri = 'file:///cache/1';

  const result = parsePickerResponse({ assets: [{ uri, type: assetType }] });

  expect(result).toEqual({
    status: 'picked',
    photo: { previewUri: uri, uploadPart: { uri, name, type } },
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('maps %j to the status %s', (response, status) => {
  expect(parsePickerResponse(response)).toEqual({ status });
});

it("throws any other error with the library's message", () => {
  expect(() =>
    parsePickerResponse({ errorCode: 'others', errorMessage: 'disk full' }),
  ).toThrow('errorCode=others errorMessage=disk full');
});
