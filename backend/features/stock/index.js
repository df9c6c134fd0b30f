import { stockItems } from '#domain/records/stock-items.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { supplyVerbs, writeSupplies } from './service.js';

export { supplyVerbs, writeSupplies };

const suggest = (tx, id) => writeSupplies(tx, stockItems, { verb: 'suggest', id });

export const stockFeature = ({ store }) => ({
  routes(app) {
    recordRoutes(app, store, stockItems, supplyVerbs(stockItems));
    actionRoute(app, store, stockItems, 'suggest', suggest);
  },
});
