/** Words that a reference number follows. */
export const REFERENCE_WORDS = `
  order ord invoice inv bill receipt ref reference txn trxn transaction utr rrn imps neft upi id awb
  tracking consignment docket otp sku coupon voucher account acct acc ifsc gst gstin aadhaar aadhar
  gpay googlepay paytm phonepe phonepay bhim item product design booking pnr waybill shipment lr
  roll reg regd registration licence license fssai
  ऑर्डर आर्डर बिल रसीद ट्रांजैक्शन खाता
`;

/** Words that an amount or a size follows. */
export const AMOUNT_WORDS = `
  rs inr rupees paid pay payment sent transferred amount amt total price cost mrp advance balance
  charges weight size qty quantity
  रु रुपये रुपए राशि कीमत भुगतान पेमेंट साइज
`;

/** Words that may stand between such a word and its number. */
export const LINKING_WORDS = `
  no number num id code ref is was of rs inr amount from on by via done ending hai नं नंबर संख्या आईडी
`;
