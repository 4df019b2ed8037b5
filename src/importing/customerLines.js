import { matchesGstinPattern, normalizeGstin } from '../domain/gst';
import { normalizePhone } from '../domain/phone';
import { parseBasisPoints } from '../parsing/numbers';

import { parseMoneyText } from './itemLines';
import { flagUnreadableTexts, parseFieldText } from './records';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 500;
const BALANCE_SIDE_PATTERN = /^(.*?)\s*\(?(DR|CR)\.?\)?$/i;

/** A ledger marks what the customer owes with `Dr`, and an advance with `Cr`. */
const parseBalance = text => {
  const [, amountText, side] = BALANCE_SIDE_PATTERN.exec(text) ?? [];
  if (!side) {
    return parseMoneyText(text);
  }
  const amountPaise = parseMoneyText(amountText);
  return amountPaise && Math.abs(amountPaise) * (side.toUpperCase() === 'CR' ? -1 : 1);
};

/** Takes the first valid number of a cell that has several. */
const parsePhone = text =>
  text.replace(/\.0+$/, '').split(/[,/;]/).map(normalizePhone).find(Boolean) ?? null;

const parseGstin = text => {
  const gstin = normalizeGstin(text);
  return matchesGstinPattern(gstin) ? gstin : null;
};

/** Parses one row of a customer list. Negative `duesPaise` is an advance. */
export const parseCustomerLine = texts => {
  const unreadableTexts = {};
  const parseField = (field, text, parse) => parseFieldText(unreadableTexts, field, text, parse);
  const balancePaise = parseField('duesPaise', texts.dues, parseBalance) ?? 0;
  const advancePaise = parseField('duesPaise', texts.advance, parseBalance) ?? 0;
  const sideSign = /^CR/i.test(texts.balanceSide ?? '') && balancePaise > 0 ? -1 : 1;
  const line = {
    name: texts.name.slice(0, MAX_NAME_LENGTH) || null,
    phone: parseField('phone', texts.phone, parsePhone),
    gstin: parseField('gstin', texts.gstin, parseGstin),
    address: texts.address?.slice(0, MAX_ADDRESS_LENGTH) || null,
    discountBasisPoints: parseField('discountBasisPoints', texts.discount, parseBasisPoints) ?? 0,
    duesPaise: sideSign * balancePaise - Math.abs(advancePaise),
    lowConfidenceFields: [],
    reasons: {},
  };
  return flagUnreadableTexts(line, unreadableTexts);
};
