<!-- API 24 to 27, which lack requireFlags. Photos would exceed the 25 MB cloud backup quota. -->
<full-backup-content>
    <include domain="database" path="gable.sqlite" />
    <include domain="database" path="gable.sqlite-wal" />
    <include domain="database" path="gable.sqlite-journal" />
</full-backup-content>
