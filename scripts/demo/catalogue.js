// Made-up people, and goods at roughly their shop prices.

/** By how they pay: all of it monthly, a little now and then, no longer, or ahead. */
export const CUSTOMERS_BY_HABIT = {
  monthly: [
    'Ramesh Patil',
    'सुनीता जोशी',
    'Lakshmi Iyer',
    'गणेश शिंदे',
    'Farida Shaikh',
    'ભાવના પટેલ',
    'வள்ளி முருகன்',
    'Joseph D’Souza',
    'Gurpreet Singh',
    'Anjali, Flat 204',
    'पूजा वर्मा',
  ],
  inParts: [
    'Balaji Tea Stall',
    'रमेश यादव',
    'Imran Tailor',
    'વિજય શાહ',
    'వెంకట్ రెడ్డి',
    'Meena Tiffin Service',
    'कमला बाई',
    'செல்வம்',
    'Deepak Kulkarni',
  ],
  stopped: ['Santosh Rickshaw', 'मोहन लाल', 'Prakash Naidu'],
  ahead: ['Dr. Kavita Rao', 'పద్మ'],
};

export const CREDIT_NOTES = ['Milk, bread', 'आटा, तेल', 'Rice 5 kg', 'चाय, चीनी', 'Sent with son'];
export const PAYMENT_NOTES = ['UPI', 'Cash', null];

/** Name, unit, HSN, GST %, cost and sale price in rupees, and how many are left today. */
export const PRODUCTS_BY_CATEGORY = {
  Grains: [
    ['Basmati Rice', 'kg', '1006', 0, 88, 105, 64.5],
    ['Kolam Rice', 'kg', '1006', 0, 52, 62, 120],
    ['Wheat Atta 5 kg', 'pack', '1101', 5, 205, 245, 3],
    ['पोहा', 'kg', '1904', 0, 44, 56, 18],
  ],
  Pulses: [
    ['Toor Dal', 'kg', '0713', 0, 132, 155, 27.5],
    ['मूंग दाल', 'kg', '0713', 0, 104, 124, 4.5],
    ['Besan 500 g', 'pack', '1106', 5, 48, 60, 22],
  ],
  Kitchen: [
    ['Sugar', 'kg', '1701', 5, 39, 46, 82],
    ['Salt 1 kg', 'pack', '2501', 0, 22, 28, 40],
    ['Groundnut Oil', 'l', '1508', 5, 158, 190, 31],
    ['हल्दी 100 g', 'pack', '0910', 5, 27, 36, 25],
    ['Tea 250 g', 'pack', '0902', 5, 112, 140, 2],
  ],
  Dairy: [
    ['Milk 500 ml', 'pack', '0401', 0, 27, 29, 36],
    ['Ghee 500 ml', 'pack', '0405', 5, 275, 330, 9],
  ],
  Snacks: [
    ['Glucose Biscuits', 'pcs', '1905', 5, 8, 10, 96],
    ['Instant Noodles', 'pcs', '1902', 5, 12, 15, 58],
  ],
  Household: [
    ['Bath Soap', 'pcs', '3401', 5, 30, 38, 44],
    ['Washing Powder 1 kg', 'pack', '3402', 18, 88, 125, 14],
  ],
};
