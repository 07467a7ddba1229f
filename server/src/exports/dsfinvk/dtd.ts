export const DTD_FILE_NAME = 'gdpdu-01-09-2004.dtd';

const ENCODINGS = ['ANSI', 'Macintosh', 'OEM', 'UTF16', 'UTF7', 'UTF8'];

/** The GDPdU description standard, from the data set down to a column. */
const CONTENT_MODELS = {
  DataSet: 'Extension*, Version, DataSupplier?, Command*, Media+, Command*',
  Extension: 'Name, URL',
  DataSupplier: 'Name, Location, Comment',
  // Written deterministically, as XML requires.
  Media: 'Name, Command*, (Table+, Command*)?, AcceptNoTables?',
  Table: `URL, Name?, Description?, Validity?, (${ENCODINGS.join(' | ')})?, (DecimalSymbol, DigitGroupingSymbol)?, SkipNumBytes?, Range?, Epoch?, (VariableLength | FixedLength)`,
  Validity: 'Range, Format?',
  Range: 'From, (To | Length)?',
  VariableLength:
    'ColumnDelimiter?, RecordDelimiter?, TextEncapsulator?, ((VariablePrimaryKey+, VariableColumn*) | VariableColumn+), ForeignKey*',
  VariablePrimaryKey: 'Name, Description?, (Numeric | (AlphaNumeric, MaxLength?) | Date), Map*',
  VariableColumn: 'Name, Description?, (Numeric | (AlphaNumeric, MaxLength?) | Date), Map*',
  FixedLength:
    '(Length | RecordDelimiter)?, ((FixedPrimaryKey+, FixedColumn*) | FixedColumn+), ForeignKey*',
  FixedPrimaryKey: 'Name, Description?, (Numeric | AlphaNumeric | Date), Map*, FixedRange',
  FixedColumn: 'Name, Description?, (Numeric | AlphaNumeric | Date), Map*, FixedRange',
  FixedRange: 'From, (To | Length)',
  ForeignKey: 'Name+, References, Alias*',
  Alias: 'From, To',
  Map: 'Description?, From, To',
  Numeric: '(ImpliedAccuracy | Accuracy)?',
  Date: 'Format?',
};

const TEXT_ELEMENTS = `AcceptNoTables Accuracy ColumnDelimiter Command Comment DecimalSymbol
  Description DigitGroupingSymbol Epoch Format From ImpliedAccuracy Length Location MaxLength Name
  RecordDelimiter References SkipNumBytes TextEncapsulator To URL Version`.split(/\s+/);

export const DTD = [
  '<?xml version="1.0" encoding="UTF-8"?>',
  ...Object.entries(CONTENT_MODELS).map(([name, model]) => `<!ELEMENT ${name} (${model})>`),
  ...TEXT_ELEMENTS.map((name) => `<!ELEMENT ${name} (#PCDATA)>`),
  ...['AlphaNumeric', ...ENCODINGS].map((name) => `<!ELEMENT ${name} EMPTY>`),
  '',
].join('\r\n');
