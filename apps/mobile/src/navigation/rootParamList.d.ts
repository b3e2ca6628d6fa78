import type { RootRoutes } from './routes';

// Types useNavigation() in the layers that cannot import from navigation/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootRoutes {}
  }
}
