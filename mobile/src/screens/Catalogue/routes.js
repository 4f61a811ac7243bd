import { lazy } from 'react';

const roles = ['admin'];

export default [
  { name: 'Catalogue', path: 'admin/catalogue', roles, screen: lazy(() => import('./CatalogueScreen')) },
  { name: 'ServiceEditor', path: 'admin/service', roles, screen: lazy(() => import('./ServiceEditorScreen')) },
  { name: 'PriceImport', path: 'admin/price-import', roles, screen: lazy(() => import('./PriceImportScreen')) },
];
