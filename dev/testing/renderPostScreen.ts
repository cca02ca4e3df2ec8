import {screen} from '@testing-library/react-native';
import {buildPost} from './communityBuilders';
import {buildPage} from './fakeApi';
import {renderApp, STORE_ID} from './renderApp';
import {buildStore} from './storeBuilders';

export const FEED_ROUTE = `GET /stores/${STORE_ID}/posts`;

export async function renderPostScreen(screenName, params, user, routes) {
  const app = await renderApp({
    user,
    screenName,
    params,
    routes: {
      [`GET /stores/${STORE_ID}`]: buildStore(),
      [FEED_ROUTE]: buildPage([buildPost()]),
      ...routes,
    },
  });
  return {
    ...app,
    pressButton: app.pressLastButton,
    fillField: async (label, text) => app.input.paste(await screen.findByLabelText(label), text),
  };
}
