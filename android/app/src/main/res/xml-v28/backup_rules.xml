<!-- API 28 to 30. Equivalent to data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="gable.sqlite" />
    <include domain="database" path="gable.sqlite-wal" />
    <include domain="database" path="gable.sqlite-journal" />
    <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
