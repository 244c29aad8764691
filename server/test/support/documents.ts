/** Documents in the notation of `layOutText`. All businesses, brands and numbers are fictional. */

export const RATING_PLATE = `
    # HALDEN
    DISHWASHER / LAVE-VAISSELLE

    MODEL NO. / MODELE       SERIAL NO. / SERIE
    HD-6245SX                K4471928355

    120 V   60 Hz   9.6 A    MFG DATE 11/04/2024
    TOTAL AMPS 9.60          MADE IN CANADA
    WARNING: DISCONNECT POWER BEFORE SERVICING
`;

export const RECEIPT = `
      # LARKFIELD HARDWARE
            82 Mill Road
           (312) 555-0142

    03/04/2025              14:07
    CASHIER 4             LANE 02

    CORDLESS DRILL         129.00
    DRILL BIT SET           24.50
    WOOD SCREWS              8.75
    WALL ANCHORS             6.25
    TAPE MEASURE            14.00

    SUBTOTAL               182.50
    SALES TAX               14.60
    TOTAL                  197.10
    CASH                   200.00
    CHANGE                   2.90

    RETURN BY 06/02/2025
    THANK YOU FOR SHOPPING LOCAL
`;

export const INVOICE = `
    # Brookvale Plumbing                      # INVOICE
    1450 Quarry Avenue                        Invoice No. 20417
    Springfield, IL 62704                     Due date: May 14, 2025
    Phone: 217.555.0188                       Date: April 14, 2025

    Bill to:
    The Homeowner
    9 Orchard Lane
    Phone: 217-555-0123

    Description                      Qty      Rate        Amount
    Water heater relief valve        1        $1,040.00   $1,040.00
    Labor                            2        $95.00      $190.00

                                     Subtotal             $1,230.00
                                     Tax                  $83.20
                                     Total                $1,313.20
                                     Deposit paid         $300.00
                                     Balance due          $1,013.20

    1 year warranty on this work.
    Payment is due within thirty days of the date shown on this page.
    Materials remain our property until the account is settled in full.
`;

export const PAINT_LID = `
    # MARLOW PAINTS
    INTERIOR LATEX     SEMI-GLOSS
    ORDER 4417-2       06/21/2025

    MP 6204 HARBOR MIST

    COLORANT     OZ    32    64
    B1 BLACK     -     4     1
    Y3 GOLD      -     2     -
    ONE GALLON   EXTRA WHITE BASE
`;
