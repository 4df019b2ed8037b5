const buildParty = (label, name, details) =>
  name ? [{ label, name, details: details.filter(Boolean) }] : [];

/** Returns the buyer, patient and prescriber that `bill` names, in that order. */
export const buildParties = ({ buyer, prescription }) => [
  ...buildParty('Customer', buyer?.name, [
    buyer?.address,
    buyer?.phone,
    buyer?.gstin && `GSTIN ${buyer.gstin}`,
  ]),
  ...buildParty('Patient', prescription?.patientName, [prescription?.patientAddress]),
  ...buildParty('Prescriber', prescription?.doctorName, [prescription?.doctorAddress]),
];
