<!-- API 31 and later. Cloud backup omits photos because it stops entirely above 25 MB. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="gable.sqlite" />
        <include domain="database" path="gable.sqlite-wal" />
        <include domain="database" path="gable.sqlite-journal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="gable.sqlite" />
        <include domain="database" path="gable.sqlite-wal" />
        <include domain="database" path="gable.sqlite-journal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
