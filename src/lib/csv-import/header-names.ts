import { normalizeSearchText } from '../search-text';
import { COLUMN_ROLES, type ColumnRole } from './types';

/** Folds case, diacritics and punctuation, so that `Category_Group` equals `category group`. */
export function normalizeKeyword(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Splits a comma-separated list and normalises each keyword. German banks also write `Währung` as `Waehrung`. */
export function parseKeywords(list: string): string[] {
  return list.split(',').flatMap((keyword) => {
    const transliteration = keyword.normalize('NFD').replace(/\u0308/g, 'e');
    return [...new Set([keyword, transliteration].map(normalizeKeyword))];
  });
}

/** Drops a trailing unit, as in `Amount (EUR)` or `Betrag €`. */
export function normalizeColumnName(columnName: string): string {
  const name = normalizeKeyword(columnName.replace(/[([][^([]*[)\]]\s*$/, ''));
  return name.replace(/(?: in| en)? (?:usd|eur|euros?|gbp|chf|cad|aud)$/, '');
}

/** Best name first. */
export const COLUMN_NAMES_BY_ROLE: Record<ColumnRole, string[]> = {
  date: parseKeywords(
    'date, transaction date, trans date, txn date, payment date, date paid, paid on, booking date, ' +
      'posting date, posted date, post date, date posted, completed date, started date, value date, ' +
      'date time, datetime, timestamp, next payment, next payment date, next due, next due date, due date, ' +
      'datum, buchungstag, buchungsdatum, buchung, wertstellung, date opération, date de l’opération, ' +
      'fecha, fecha operación, data, data operazione, data operacji, dato, päivämäärä, tarih, ' +
      'дата, дата операции, 日付, 日期, 날짜',
  ),
  name: parseKeywords(
    'name, payee, payee name, partner name, merchant, merchant name, title, counterparty, counter party, ' +
      'vendor, recipient, description, description 1, transaction description, transaction details, ' +
      'narrative, narration, particulars, details, item, bill, name zahlungsbeteiligter, ' +
      'empfänger, zahlungsempfänger, zahlungsempfänger*in, begünstigter/zahlungspflichtiger, ' +
      'auftraggeber/empfänger, bezeichnung, beschreibung, buchungstext, nom, libellé, nombre, concepto, ' +
      'descripción, nome, descrizione, descrição, naam, naam/omschrijving, omschrijving, nazwa, opis, ' +
      'text, label, açıklama, название, описание, 内容, 摘要, 名称, 내용',
  ),
  amount: parseKeywords(
    'amount, transaction amount, amount paid, price, cost, value, sum, total, betrag, umsatz, summe, ' +
      'preis, montant, importe, monto, importo, valor, bedrag, kwota, částka, belopp, beløp, beløb, ' +
      'määrä, tutar, сумма, 金額, 金额, 금액',
  ),
  debit: parseKeywords(
    'debit, debits, debit amount, withdrawal, withdrawals, withdrawal amount, withdrawal amt, money out, ' +
      'paid out, outflow, out, expense, expenses, spent, soll, ausgabe, ausgaben, belastung, lastschrift, cargo, ' +
      'débito, gasto, gastos, dépense, dépenses, uscite, af',
  ),
  credit: parseKeywords(
    'credit, credits, credit amount, deposit, deposits, deposit amount, deposit amt, money in, paid in, ' +
      'inflow, in, income, received, haben, einnahme, einnahmen, gutschrift, abono, crédito, ingreso, ' +
      'ingresos, recette, recettes, entrate, bij',
  ),
  kind: parseKeywords(
    'kind, type, transaction type, income/expense, expense/income, debit/credit, credit/debit, dr/cr, ' +
      'cr/dr, credit debit indicator, direction, in/out, typ, art, soll/haben, s/h, af bij, tipo',
  ),
  currency: parseKeywords(
    'currency, currency code, ccy, währung, devise, moneda, divisa, valuta, moeda, waluta, валюта',
  ),
  category: parseKeywords(
    'category, category name, kategorie, catégorie, categoría, kategoria, kategori, категория',
  ),
  subcategory: parseKeywords(
    'subcategory, sub category, subcategory name, unterkategorie, sous-catégorie, subcategoría',
  ),
  note: parseKeywords(
    'note, notes, memo, comment, comments, remarks, description, reference, payment reference, ' +
      'notiz, bemerkung, verwendungszweck, notas, nota, mededelingen, комментарий',
  ),
};

/** The number of roles that the cells of a row name. */
export function countNamedRoles(cells: readonly string[]): number {
  const names = new Set(cells.map(normalizeColumnName));
  return COLUMN_ROLES.filter((role) =>
    COLUMN_NAMES_BY_ROLE[role].some((name) => names.has(name)),
  ).length;
}
