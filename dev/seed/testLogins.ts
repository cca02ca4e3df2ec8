export const TEST_LOGINS = {
  buyer: {label: 'Buyer in Kothrud, Pune', phone: '+919000000001'},
  grocer: {label: 'Seller with a grocery store', phone: '+919000000002'},
  greengrocer: {label: 'Seller with a vegetable stall', phone: '+919000000003'},
};
