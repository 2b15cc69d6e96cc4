import { ProductFormScreen } from './ProductFormScreen';
import { StockScreen } from './StockScreen';

export const tabScreen = StockScreen;
export const stackScreens = { ProductForm: ProductFormScreen };
