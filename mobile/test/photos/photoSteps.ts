import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import type { Schemas } from '@/types/api';

import { sendTestRequest, type ApiUser } from '../server/ApiUser';
import { pressButton } from '../support/controlSteps';
import { server, services, type User } from '../support/renderApp';
import { arrangePickedFile, photoPicker, smallJpeg } from './nativeImageModules';

beforeEach(() => {
  services.photoPicker = photoPicker;
  arrangePickedFile(smallJpeg);
});

/** Uploads a photo of `spaceName` through the API. */
export async function arrangePhoto(spaceName: string, account: { email: string }): Promise<void> {
  const apiUser = await server.signIn(account);
  const { id: spaceId } = await apiUser.findSpace(spaceName);
  const form = new FormData();
  form.append('photo', new File(arrangePickedFile(smallJpeg)));
  await apiUser.callApi((api) =>
    api.POST('/spaces/{spaceId}/photos', {
      params: { path: { spaceId } },
      body: { photo: '' },
      bodySerializer: () => form,
    }),
  );
}

export async function listPhotos(apiUser: ApiUser, spaceName: string): Promise<Schemas['Photo'][]> {
  const { id: spaceId } = await apiUser.findSpace(spaceName);
  const params = { path: { spaceId } };
  return (await apiUser.callApi((api) => api.GET('/spaces/{spaceId}/photos', { params }))).items;
}

/** Requests the file exactly as the `Image` inside of the button `name` does. */
export async function downloadShownPhoto(name: string): Promise<Uint8Array> {
  const button = await screen.findByRole('button', { name });
  const { uri, headers } = button.find(({ props }) => props.source?.uri !== undefined).props.source;
  const response = await sendTestRequest(new Request(uri, { headers }));
  return new Uint8Array(await response.arrayBuffer());
}

/** Goes from an open Space or department sheet to the preview. */
export async function choosePhoto(user: User, source = 'Choose from gallery'): Promise<void> {
  await pressButton(user, 'Add photo');
  await pressButton(user, source);
  await screen.findByRole('img', { name: 'Preview of your photo' }, { timeout: 90_000 });
}
