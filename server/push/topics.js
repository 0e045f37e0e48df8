// What a notice is about. Later news on the same topic takes its place.

/** Whether an order is coming in a pair's slot. */
export const aboutSlot = ({ retailerUid, distributorUid, deliveryDate, slot }) =>
  `slot ${retailerUid} ${distributorUid} ${deliveryDate} ${slot}`;

/** That a shop has not ordered from a distributor for a date. */
export const aboutReminder = ({ distributorUid, deliveryDate }) =>
  `reminder ${distributorUid} ${deliveryDate}`;

export const aboutConnection = ({ retailerUid, distributorUid }) =>
  `connection ${retailerUid} ${distributorUid}`;

/** An item's price and unit. */
export const aboutItem = (itemId) => `item ${itemId}`;

export const ABOUT_SEARCH_PHONE = 'search-phone';

/** Whether the distributor delivers in the slot of a pair's standing orders. */
export const aboutOffering = ({ retailerUid, distributorUid, slot }) =>
  `offering ${retailerUid} ${distributorUid} ${slot}`;

/** How many of a distributor's shops can order a date again. */
export const aboutReopening = (date) => `reopening ${date}`;

export const ABOUT_SIGN_IN_PHONE = 'sign-in-phone';

export const ABOUT_EMAIL = 'email';
