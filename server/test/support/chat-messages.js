/** The distributors that the messages speak of, and others whom a careless reading would find. */
export const GODAVARI = { phone: '+919820012345', email: 'orders@godavari.example' };
export const BYSTANDERS = [
  { phone: '+919123456789', email: 'dairy@example.com' },
  { phone: '+919982001234', email: 'myemailisorders@godavari.example' },
  { phone: '+917400123456', email: 'saidairy@example.com' },
];

/** Pasted by a shop in India, each finds Godavari. */
export const FINDING = [
  // WhatsApp on Android, when several messages are copied
  '[9:15 am, 06/01/2027] Godavari: 98200 12345',
  '[06/01, 9:15\u202fam] Godavari Milk: +91 98200 12345',
  '[1/6, 21:15] Ramesh: 9820012345\n[1/6, 21:16] Ramesh: call before 6',
  '[06/01, 9:15 am] Me: number? [06/01, 9:16 am] Ramesh: 98200 12345 [06/01, 9:16 am] Me: ok',
  '[9:15 am, 06/01/2027] +91 98200 12345: Send your orders to this number',
  '[9:15 am, 06/01/2027] +91 98200 12345: My number is 098200 12345',
  '06/01/2027, 9:15 am - Godavari: 98200 12345',
  '[9:15 am, 06/01/2027] Godavari: orders@godavari.example',
  // WhatsApp on iOS, and Telegram
  '[06/01/27, 9:15:32\u202fAM] Godavari: \u202a+91\u00a098200\u00a012345\u202c',
  '\u200e[06/01/2027, 09:15:32] ~\u202fRamesh: 98200‑12345',
  '[2027-01-06, 9:15:32 AM] Godavari: Mail us at Orders@Godavari.Example.',
  'Godavari Milk, [06.01.2027 09:15]\n98200 12345',
  '[05/01/27, 7:02:11 PM] Sunil: <attached: 00000012-PHOTO-2027-01-05-19-02-11.jpg> 98200 12345',
  // One message
  'Call 98200 12345 9am to 5pm',
  'Call 98200 12345 9 to 5',
  'Open 5.30-9.30 98200 12345',
  '98200 12345 24x7',
  '*Godavari Milk* 🥛\n📞 *98200 12345*\nToned ₹56/L, min 10 L',
  'Godavari Dairy, Shop 12, MG Road, Pune 411038 98200 12345',
  'Toned milk @ 56. Call @9820012345',
  'New rates from 15/01/2027. Orders on 98200-12345',
  'FSSAI 11521998000123 GSTIN 27AAPFU0939F1ZV Mob.9820012345',
  'Pay to godavari@okaxis and call 98200 12345',
  'Godavari https://maps.example/?q=18.5074123,73.8077456 ph 98200 12345',
  'Order here https://wa.me/919820012345?text=10%20litres or call 98200 12345',
  'My email is ORDERS@GODAVARI.EXAMPLE',
  'orders@godavari.example is my email',
  'Email:-orders@godavari.example, thanks',
  'Godavari Dairy orders@godavari.example',
  'Write to _orders@godavari.example_ before 9 pm',
  'orders@godavari.example.Thanks',
  'Mail orders@godavari.example.Thank you',
  'Godavari Milk\nPh: 98200 12345\nEmail: orders@godavari.example',
  // Hindi
  'orders@godavari.example.धन्यवाद',
  '[6/1, 9:15 पूर्वाह्न] गोदावरी डेयरी: 98200 12345',
  '[06/01/27, 9:15:32 पू] रमेश: मेरा नंबर ९८२०० १२३४५ है।',
  'सुबह 5 से 9 बजे 98200 12345 पर फोन करें',
  'फोन 98200 12345 6 बजे के बाद',
  'मेरा ईमेल orders@godavari.example है।',
  'bhaiya 98200 12345 pe 10 litre bol do',
  'mera email orders@godavari.example hai',
  // Marathi
  '[६/१, ९:१५ AM] गोदावरी दूध: ९८२०० १२३४५',
  '[०६/०१/२०२७, ९:१५:३२ म.पू.] गोदावरी: माझा नंबर ९८२००१२३४५ आहे',
  '९८२०० १२३४५ ५ ते ९ वाजता फोन करा',
  'दुधासाठी 9820012345वर संपर्क साधा, दर ५६ रु.',
  'मो.नं.९८२००-१२३४५ (कोथरूड, पुणे ४११०३८)',
  'ऑर्डर orders@godavari.exampleवर पाठवा',
];

const TWO_NUMBERS = /one number only/;

/** These find nobody. Each has the message that says why. */
export const REFUSED = [
  ['[9:15 am, 06/01/2027] Ramesh: Godavari 98200 12345, Sai 91234 56789', TWO_NUMBERS],
  ['[9:15 am, 06/01/2027] +91 91234 56789: Try Godavari, 98200 12345', TWO_NUMBERS],
  ['[06/01/27, 9:15:32 AM] +91 91234 56789: Godavari is 98200 1234', TWO_NUMBERS],
  ['Call 98200 12345 91234 56789', TWO_NUMBERS],
  ['Mob 9820012345/9123456789', TWO_NUMBERS],
  ['98200 12345 or https://wa.me/919123456789', TWO_NUMBERS],
  ['पुराना नंबर 91234 56789 बंद है, नया 98200 12345', TWO_NUMBERS],
  ['९८२०० १२३४५ किंवा ९१२३४ ५६७८९', TWO_NUMBERS],
  ['Call 44 74001 23456', TWO_NUMBERS],
  ['Call 98200 1234 5am to 9am', /too short/],
  ['फोन 98200 1234 5 बजे', /too short/],
  ['Lane 9 98200 1234', /Check the digits/],
  ['Call 98200 123456 today', /Check the digits/],
  ['Call +999 98200 12345', /Check the digits/],
  ['[9:15 am, 06/01/2027] Godavari: Good morning', /full email or mobile number/],
  ['[६/१, ९:१५ AM] गोदावरी: उद्या १० लिटर', /full email or mobile number/],
  ['Pay to A/c no 9123456789', /full email or mobile number/],
  ['My email is orders@godavari', /rest of the email/],
  ['My email is sai dairy@example.com', /where the email starts/],
  ['Email-orders@godavari.example please', /where the email starts/],
  ['Email-orders@godavari.example', /where the email starts/],
  ['Mail orders@godavari.example or dairy@example.com', /one email only/],
  ['Godavari 98200 12345, Sai: saidairy@example.com', /a number and an email/],
  ['Godavari 98200 12345, nobody@example.com', /a number and an email/],
];
