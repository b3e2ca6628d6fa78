import { render } from '@testing-library/react-native';

import App from '../../src/App';
import type { Services } from '../../src/native';

export function renderApp(services: Services) {
  return render(<App services={services} />);
}
