import { stockItems } from '#domain/records/stock-items.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { createSupplyHandlers, writeSupplies } from './service.js';

export { createSupplyHandlers, writeSupplies };

const suggest = (tx, id) => writeSupplies(tx, stockItems, { verb: 'suggest', id });

export const stockFeature = ({ store }) => ({
  routes(app) {
    recordRoutes(app, store, stockItems, createSupplyHandlers(stockItems));
    actionRoute(app, store, stockItems, 'suggest', suggest);
  },
});
