import { lazyScreen } from '../../navigation/lazy-screen';

const roles = ['admin'];

export default [
  { name: 'Catalogue', path: 'admin/catalogue', roles, screen: lazyScreen(() => import('./CatalogueScreen')) },
  { name: 'ServiceEditor', path: 'admin/service', roles, screen: lazyScreen(() => import('./ServiceEditorScreen')) },
  { name: 'PriceImport', path: 'admin/price-import', roles, screen: lazyScreen(() => import('./PriceImportScreen')) },
];
