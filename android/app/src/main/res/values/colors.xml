<resources>
    <color name="brand">#4461E5</color>
    <color name="brand_end">#764BA2</color>
    <color name="page">#F5F5F5</color>
</resources>
