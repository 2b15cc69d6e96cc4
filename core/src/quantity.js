export const UNITS = ['pcs', 'kg', 'g', 'l', 'ml', 'pack'];

// Quantities travel as decimals and are added and multiplied as whole thousandths.
export const toThousandths = (qty) => Math.round(qty * 1000);
export const fromThousandths = (thousandths) => thousandths / 1000;
